export const storedValues = new Map<string, string>();

export function createAsyncStorage(databaseName: string) {
  return {
    getItem: async (key: string) => storedValues.get(`${databaseName}/${key}`) ?? null,
    setItem: async (key: string, value: string) => void storedValues.set(`${databaseName}/${key}`, value),
  };
}

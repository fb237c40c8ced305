// Synthesises the alarm for both native projects. Run: npx tsx scripts/generate-alarm-sound.mts
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE_HZ = 11_025;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTE_COUNT = 44;
const PEAK_AMPLITUDE = 0.95 * 0x7fff;

// A rising A major arpeggio, played twice, in the range where phone speakers are loudest.
const NOTE_FREQUENCIES_HZ = [880, 1109, 1319, 1760, 880, 1109, 1319, 1760];
const NOTE_SECONDS = 0.18;
const ATTACK_SECONDS = 0.005;
const CYCLE_SECONDS = 2;

// Android loops the sound. iOS plays it once, and replaces one of 30 s or more with the default sound.
const OUTPUTS = [
  { path: 'android/app/src/main/res/raw/alarm.wav', cycleCount: 1 },
  { path: 'ios/Turnout/alarm.wav', cycleCount: 14 },
];

/** From -1 to 1. */
function computeSample(secondsIntoCycle: number): number {
  const frequencyHz = NOTE_FREQUENCIES_HZ[Math.floor(secondsIntoCycle / NOTE_SECONDS)];
  if (frequencyHz === undefined) return 0;
  const secondsIntoNote = secondsIntoCycle % NOTE_SECONDS;
  const envelope = Math.min(secondsIntoNote / ATTACK_SECONDS, Math.sqrt(1 - secondsIntoNote / NOTE_SECONDS));
  const phase = 2 * Math.PI * frequencyHz * secondsIntoNote;
  return envelope * (1.08 * Math.sin(phase) + 0.3 * Math.sin(3 * phase));
}

function synthesizeCycle(): Buffer {
  const sampleCount = CYCLE_SECONDS * SAMPLE_RATE_HZ;
  const samples = Buffer.alloc(sampleCount * BYTES_PER_SAMPLE);
  for (let index = 0; index < sampleCount; index++) {
    samples.writeInt16LE(Math.round(PEAK_AMPLITUDE * computeSample(index / SAMPLE_RATE_HZ)), index * BYTES_PER_SAMPLE);
  }
  return samples;
}

function encodeWav(samples: Buffer): Buffer {
  const header = Buffer.alloc(WAV_HEADER_BYTE_COUNT);
  header.write('RIFF', 0);
  header.writeUInt32LE(WAV_HEADER_BYTE_COUNT - 8 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk.
  header.writeUInt16LE(1, 20); // Linear PCM.
  header.writeUInt16LE(1, 22); // Mono.
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

const cycle = synthesizeCycle();
for (const { path, cycleCount } of OUTPUTS) {
  writeFileSync(new URL(`../${path}`, import.meta.url), encodeWav(Buffer.concat(Array(cycleCount).fill(cycle))));
}

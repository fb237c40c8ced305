MEGABYTE = 1000**2  # Decimal, as the app and phones show sizes.
GIGABYTE = 1000**3

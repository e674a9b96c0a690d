# The defaults. NODE_ENV=test or production lays test.yml or production.yml over this file, and
# environment variables override both: see docs/server.md. Paths start at the repository's root.

app:
  # The address that phone builds call. The app in a browser calls the server that served it.
  serverUrl: http://localhost:4000

server:
  host: 127.0.0.1
  port: 4000
  dataDir: data
  webDir: apps/web/dist
  # Addresses or ranges of the reverse proxies whose X-Forwarded-For is believed, comma-separated.
  trustProxy: ''
  addressThrottling: true
  logLevel: warn

accounts:
  accessTokenSeconds: 900
  refreshTokenDays: 90
  bcryptRounds: 11

# Estimates of what one gift saves, in kilograms.
impactFactors:
  food: { co2Kg: 2, wasteKg: 1 }
  furniture: { co2Kg: 50, wasteKg: 20 }
  electronics: { co2Kg: 60, wasteKg: 2 }
  clothing: { co2Kg: 10, wasteKg: 0.5 }
  books: { co2Kg: 1, wasteKg: 0.4 }
  toys: { co2Kg: 5, wasteKg: 0.5 }
  other: { co2Kg: 5, wasteKg: 1 }

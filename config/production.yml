# Laid over base.yml when NODE_ENV=production.
server:
  logLevel: info

accounts:
  bcryptRounds: 12

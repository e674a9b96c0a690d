# Laid over base.yml when NODE_ENV=test.
server:
  addressThrottling: false

accounts:
  bcryptRounds: 4

# The server and its PostgreSQL. Copy .env.example to .env and fill it in first; see docs/deploying.md.
services:
  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: gas
      POSTGRES_DB: gas
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: ["CMD", "pg_isready", "--host=127.0.0.1", "--username=gas"]
      interval: 5s
      retries: 12

  server:
    build:
      context: .
      args:
        SENTRY_DSN: ${SENTRY_DSN:-}
    restart: unless-stopped
    init: true
    stop_grace_period: 40s
    env_file: .env
    environment:
      DATABASE_URL: postgres://gas:${POSTGRES_PASSWORD}@database/gas
      HOST: 0.0.0.0
      PORT: 3000
    ports:
      # For the HTTPS proxy on this machine alone.
      - 127.0.0.1:${PORT:-3000}:3000
    depends_on:
      database:
        condition: service_healthy

volumes:
  database:

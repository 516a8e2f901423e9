# The app on PostgreSQL, for an HTTPS proxy on this machine to pass requests to. Settings come from .env.
services:
  app:
    build: .
    restart: unless-stopped
    init: true
    env_file: .env
    environment:
      DATABASE_URL: postgres://events@database/events
      PGPASSWORD: ${POSTGRES_PASSWORD:?Add POSTGRES_PASSWORD to .env}
      DATA_DIR: /data
      HOST: 0.0.0.0
      PORT: 4000
    ports:
      - 127.0.0.1:4000:4000
    volumes:
      - media:/data
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: events
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Add POSTGRES_PASSWORD to .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: ['CMD', 'pg_isready', '--host', '127.0.0.1', '--username', 'events']
      interval: 5s
      retries: 12

volumes:
  media:
  database:

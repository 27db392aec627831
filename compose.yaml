services:
  server:
    build: .
    env_file: .env
    environment:
      DATABASE_URL: postgres://toeboard:${POSTGRES_PASSWORD:?Set it in .env}@database/toeboard
      FILES_DIR: /data
      HOST: 0.0.0.0
      PORT: 3000
    # Only the host's TLS proxy connects to it.
    ports: ['127.0.0.1:3000:3000']
    volumes: ['files:/data']
    depends_on:
      database: { condition: service_healthy }
    init: true
    stop_grace_period: 30s
    restart: unless-stopped

  database:
    image: postgres:17
    environment:
      POSTGRES_USER: toeboard
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    volumes: ['database:/var/lib/postgresql/data']
    shm_size: 256mb
    healthcheck:
      test: ['CMD', 'pg_isready', '--host=127.0.0.1', '--username=toeboard']
      interval: 5s
      retries: 12
    restart: unless-stopped

volumes:
  files:
  database:

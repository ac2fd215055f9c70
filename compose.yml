name: novanta

x-service: &service
    restart: unless-stopped
    logging: { driver: local }

x-backend: &backend
    <<: *service
    build: .
    env_file: .env
    environment:
        DATABASE_URL: postgres://novanta:${POSTGRES_PASSWORD:?set it in .env}@postgres/novanta
        TRUST_PROXY: 172.29.90.10
        METRICS_HOST: 0.0.0.0
        METRICS_PORT: 9090
    depends_on:
        postgres: { condition: service_healthy }
    volumes: ["./import:/import:ro"]
    read_only: true
    cap_drop: [ALL]
    stop_grace_period: 30s

services:
    postgres:
        <<: *service
        image: postgres:15-bookworm
        environment:
            POSTGRES_USER: novanta
            POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
        shm_size: 256mb
        volumes: ["database:/var/lib/postgresql/data"]
        healthcheck:
            test: pg_isready --host 127.0.0.1 --username novanta
            interval: 5s
            start_period: 60s

    # nginx looks the instances up only once, so each keeps its address when it is replaced.
    backend-1:
        <<: *backend
        networks:
            default: { ipv4_address: 172.29.90.11 }

    backend-2:
        <<: *backend
        networks:
            default: { ipv4_address: 172.29.90.12 }

    nginx:
        <<: *service
        image: nginx:stable-alpine
        user: nginx
        ports: ["${NGINX_PORTS:-127.0.0.1:8080:8080}"]
        volumes: ["./nginx:/etc/nginx:ro"]
        depends_on:
            backend-1: { condition: service_healthy }
            backend-2: { condition: service_healthy }
        read_only: true
        tmpfs: [/tmp]
        cap_drop: [ALL]
        ulimits: { nofile: 65536 }
        networks:
            default: { ipv4_address: 172.29.90.10 }

networks:
    default:
        ipam:
            config: [{ subnet: 172.29.90.0/24, ip_range: 172.29.90.128/25 }]

volumes:
    database:

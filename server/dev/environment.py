"""The addresses that development tooling uses, from the shell, `.env` or `.env.example`."""

from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
REPOSITORY_DIRECTORY = SERVER_DIRECTORY.parent


class DevEnvironment(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=(REPOSITORY_DIRECTORY / ".env.example", REPOSITORY_DIRECTORY / ".env"),
        extra="ignore",
    )

    database_url: str
    redis_url: str
    api_port: int
    stub_port: int
    smtp_port: int
    # The stub portal by default.
    portal_url: str | None = None

"""Configuration, read from the environment and validated at start."""

from typing import Literal

from flask import current_app
from limits import parse_many
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The only settings that the migrations need."""

    model_config = SettingsConfigDict(frozen=True, env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)


class Settings(DatabaseSettings):
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "cesta-clara"
    jwt_secret: SecretStr = Field(min_length=32)

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_sender: str
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")

    portal_url: str = Field(
        default="https://www.sefaz.mt.gov.br/nfce/consultanfce", pattern=r"^https?://[^?#]+$"
    )
    portal_timeout_seconds: float = Field(default=15, gt=0, le=15)

    proxy_count: int = Field(default=0, ge=0)
    sign_in_ip_limit: str = "20/minute;200/hour"

    @field_validator("sign_in_ip_limit")
    @classmethod
    def validate_rate_limit(cls, rate_limit: str) -> str:
        # Flask-Limiter only logs a limit that it cannot parse, and then enforces none.
        parse_many(rate_limit)
        return rate_limit


def load_settings() -> Settings:
    """Read the environment. Raise a ValidationError that lists each missing or invalid value."""
    return Settings()


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings

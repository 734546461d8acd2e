"""Configuration from environment variables; `.env.example` lists them."""

from pathlib import Path
from typing import Annotated, Self, cast

from flask import current_app
from pydantic import (
    AfterValidator,
    Field,
    FilePath,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict


class StartupError(SystemExit):
    """Exits with a one-line message that names the variable at fault and the fix."""


def normalize_database_url(database_url: str) -> str:
    """Use the one scheme that both SQLAlchemy and libpq accept."""
    return "postgresql://" + database_url.partition("://")[2]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: Annotated[str, AfterValidator(normalize_database_url)] = Field(
        pattern=r"^postgres(ql)?(\+psycopg)?://",
        description="a PostgreSQL URL such as postgresql://user:password@localhost/candela",
        repr=False,
    )
    secret_key: SecretStr = Field(
        min_length=32, description="32 or more random characters (openssl rand -hex 32)"
    )
    public_url: str = Field(
        pattern=r"^https?://[^/\s]+/?$",
        description="the origin that clients open, such as https://quotes.example.com",
    )
    redis_url: str | None = Field(
        default=None,
        pattern=r"^rediss?://",
        description="a Redis URL such as redis://localhost:6379/0",
        repr=False,
    )
    media_directory: Path = Path("media")
    s3_bucket: str | None = None
    s3_endpoint_url: str | None = None
    s3_region: str = "us-east-1"
    s3_access_key_id: str | None = None
    s3_secret_access_key: SecretStr | None = None
    scan_model_path: FilePath | None = Field(default=None, description="an existing ONNX file")
    scan_min_score: float = Field(default=0.45, ge=0, le=1, description="a number from 0 to 1")
    mail_server: str | None = None
    mail_port: int = Field(default=587, ge=1, le=65535, description="a TCP port")
    mail_use_tls: bool = Field(default=True, description="true or false")
    mail_use_ssl: bool = Field(default=False, description="true or false")
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_default_sender: str | None = None
    proxy_count: int = Field(default=0, ge=0, description="the number of reverse proxies")
    cors_origins: str = ""
    max_socket_count: int = Field(default=120, ge=1, description="a positive integer")
    access_token_seconds: int = Field(default=900, ge=1, description="a positive integer")
    job_stall_seconds: float = Field(default=30, gt=0, description="a positive number")

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")

    @model_validator(mode="after")
    def require_dependent_variables(self) -> Self:
        if self.mail_server and not self.mail_default_sender:
            raise StartupError("MAIL_SERVER is set: also set MAIL_DEFAULT_SENDER to an address.")
        # Without explicit keys boto3 would query the instance metadata service.
        if self.s3_bucket and not (self.s3_access_key_id and self.s3_secret_access_key):
            raise StartupError(
                "S3_BUCKET is set: also set S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY."
            )
        return self


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        # Pydantic's own message prints every value, SECRET_KEY included.
        names = [str(detail["loc"][0]) for detail in error.errors()]
        fixes = [f"{name.upper()} to {Settings.model_fields[name].description}" for name in names]
        raise StartupError(f"Missing or invalid configuration: set {'; '.join(fixes)}.") from None


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])

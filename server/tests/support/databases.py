"""Creates, migrates and drops databases. Tests, benchmarks and the demo share this."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from candela.settings import normalize_database_url

SERVER_DIRECTORY = Path(__file__).parents[2]
DEFAULT_DATABASE_URL = "postgresql://localhost/candela_dev"


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(normalize_database_url(database_url)).set(database=name)
    return url.render_as_string(hide_password=False)


def connect_to_cluster(database_url: str) -> psycopg.Connection:
    maintenance_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_cluster(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(make_url(database_url).database or "")
    with connect_to_cluster(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def get_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(get_alembic_config(database_url), "heads")


@contextmanager
def create_scratch_database(cluster_url: str | None = None, migrate: bool = True) -> Iterator[str]:
    """Yield the URL of a new database beside `cluster_url` (default: DATABASE_URL)."""
    cluster_url = cluster_url or os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    database_url = replace_database_name(cluster_url, f"candela_scratch_{secrets.token_hex(6)}")
    create_database_if_missing(database_url)
    try:
        if migrate:
            migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)

"""Start-up checks of the services that the settings name. Each raises StartupError."""

from pathlib import Path

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from redis import Redis, RedisError
from sqlalchemy import NullPool, create_engine
from sqlalchemy.exc import OperationalError

from candela.media.storage import create_storage
from candela.settings import Settings, StartupError

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"


def check_requirements(settings: Settings) -> None:
    _check_database(settings.database_url)
    if settings.redis_url:
        _check_redis(settings.redis_url)
    create_storage(settings).check_access()


def _check_database(database_url: str) -> None:
    engine = create_engine(database_url, poolclass=NullPool, connect_args={"connect_timeout": 5})
    try:
        with engine.connect() as connection:
            applied_heads = MigrationContext.configure(connection).get_current_heads()
    except OperationalError as error:
        reason = str(error.orig).partition("\n")[0]
        raise StartupError(
            f"Cannot connect to PostgreSQL: start it or correct DATABASE_URL ({reason})."
        ) from None
    if set(applied_heads) != set(ScriptDirectory(MIGRATIONS_DIRECTORY).get_heads()):
        raise StartupError(
            "The database at DATABASE_URL does not match this release: run `alembic upgrade heads`."
        )


def _check_redis(redis_url: str) -> None:
    try:
        with Redis.from_url(redis_url, socket_connect_timeout=5, socket_timeout=5) as client:
            client.ping()
    except RedisError as error:
        raise StartupError(
            f"Cannot connect to Redis: start it or correct REDIS_URL ({error})."
        ) from None

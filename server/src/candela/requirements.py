"""Start-up checks of the services that the settings name."""

from sqlalchemy.exc import OperationalError

from candela.database import get_engine
from candela.media.storage import get_storage
from candela.settings import StartupError, get_settings


def check_requirements() -> None:
    if redis_url := get_settings().redis_url:
        _check_redis(redis_url)
    get_storage().check_access()
    _check_database()


def _check_database() -> None:
    try:
        get_engine().connect().close()
    except OperationalError as error:
        reason = str(error.orig).partition("\n")[0]
        raise StartupError(
            f"Cannot connect to PostgreSQL: start it or correct DATABASE_URL ({reason})."
        ) from None


def _check_redis(redis_url: str) -> None:
    from redis import Redis, RedisError

    try:
        with Redis.from_url(redis_url, socket_connect_timeout=5, socket_timeout=5) as client:
            client.ping()
    except RedisError as error:
        raise StartupError(
            f"Cannot connect to Redis: start it or correct REDIS_URL ({error})."
        ) from None

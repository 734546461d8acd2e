from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from candela.settings import Settings

limiter = Limiter(key_func=get_remote_address, in_memory_fallback_enabled=True)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = settings.redis_url or "memory://"
    limiter.init_app(app)

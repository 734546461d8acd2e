"""The application factory, shared by the web server, the worker and the CLI."""

import click
from flask import Flask
from flask_compress import Compress
from flask_cors import CORS
from werkzeug.middleware.proxy_fix import ProxyFix

from candela.api import create_api
from candela.auth.tokens import init_tokens
from candela.database import init_database
from candela.features import import_feature_modules
from candela.jobs.broker import init_broker
from candela.logs import init_logging
from candela.mail.smtp import init_mail
from candela.media.storage import init_storage
from candela.notifications.sockets import init_sockets
from candela.rate_limits import init_rate_limits
from candela.requirements import check_requirements
from candela.settings import Settings, load_settings


def create_app(settings: Settings | None = None) -> Flask:
    settings = settings or load_settings()
    check_requirements(settings)
    init_logging()
    app = create_api()
    app.extensions["settings"] = settings
    app.secret_key = settings.secret_key.get_secret_value()
    init_database(app, settings.database_url)
    init_storage(app, settings)
    init_tokens(app, settings)
    init_rate_limits(app, settings)
    init_broker(app, settings)
    init_mail(app, settings)
    Compress(app)
    if settings.cors_origins:
        CORS(app, origins=settings.cors_origins.replace(",", " ").split(), max_age=3600)
    init_sockets(app, settings)
    if settings.proxy_count:
        app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
            app.wsgi_app, x_for=settings.proxy_count, x_proto=settings.proxy_count
        )
    import_feature_modules("tasks")
    _register_commands(app)
    return app


def _register_commands(app: Flask) -> None:
    for module in import_feature_modules("commands"):
        for value in vars(module).values():
            if isinstance(value, click.Command):
                app.cli.add_command(value)

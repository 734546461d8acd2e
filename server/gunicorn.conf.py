"""The production web server: `gunicorn`, run from this directory."""

import gc
import os

from candela.requirements import check_requirements
from candela.settings import load_settings

HTTP_THREAD_COUNT = 30

_settings = load_settings()
# Checked here as well, because gunicorn restarts a web process that fails to start, forever.
check_requirements(_settings)

wsgi_app = "candela.app:create_app()"
bind = f"{os.environ.get('HOST') or '127.0.0.1'}:{os.environ.get('PORT') or 8000}"
# Each WebSocket occupies a thread for as long as it is open.
threads = _settings.max_socket_count + HTTP_THREAD_COUNT
# Open sockets never finish, so a shutdown always waits this long.
graceful_timeout = 5
keepalive = 75
# Also bounds a web process's start-up, which is slow on a busy machine.
timeout = 90
worker_connections = 2000
# Its default path is shared by every gunicorn of the same user.
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    # A large reply allocates enough objects to trigger several full collections. These two calls
    # keep the imported modules out of them and make them rarer.
    gc.freeze()
    gc.set_threshold(20_000)

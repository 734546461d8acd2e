"""The Celery application: on Redis when REDIS_URL is set, otherwise on PostgreSQL."""

from typing import cast

import kombu.transport.sqlalchemy
from celery import Celery
from flask import Flask, current_app

from candela.settings import Settings

RUN_JOB_TASK = "candela.run_job"


def init_broker(app: Flask, settings: Settings) -> None:
    # The equivalent transport option raises TypeError with this transport.
    kombu.transport.sqlalchemy.Transport.polling_interval = 0.1
    celery = Celery("candela", set_as_current=False)
    celery.conf.update(
        broker_url=settings.redis_url or f"sqla+{settings.database_url}",
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        task_acks_late=True,
        task_ignore_result=True,
        task_publish_retry_policy={"max_retries": 1},
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
    )
    app.extensions["celery"] = celery


def get_celery() -> Celery:
    return cast(Celery, current_app.extensions["celery"])

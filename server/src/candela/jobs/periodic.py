"""Functions that every worker runs at an interval, each call in its own transaction."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from threading import Event, Thread

from flask import Flask

from candela.database import session

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PeriodicTask:
    function: Callable[[], None]
    interval_seconds: float


periodic_tasks: list[PeriodicTask] = []


def run_periodically(*, seconds: float) -> Callable[[Callable[[], None]], Callable[[], None]]:
    """Register a function that runs when a worker starts, and then every `seconds`."""

    def register_task(function: Callable[[], None]) -> Callable[[], None]:
        periodic_tasks.append(PeriodicTask(function, seconds))
        return function

    return register_task


def start_periodic_task(app: Flask, task: PeriodicTask, stopped: Event) -> None:
    """Run `task` on its own thread, so that recovery works while every job slot is occupied."""

    def run_until_stopped() -> None:
        while not stopped.is_set():
            try:
                with app.app_context():
                    task.function()
                    session.commit()
            except Exception:
                logger.exception("The periodic task %s failed", task.function.__name__)
            stopped.wait(task.interval_seconds)

    Thread(target=run_until_stopped, name=task.function.__name__, daemon=True).start()

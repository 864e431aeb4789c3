"""Celery beat as a child process of the worker: publishing during outages, and its supervision."""

import logging
import os
import threading
from typing import Any, cast

from celery import bootsteps
from celery.beat import ScheduleEntry, Scheduler
from celery.platforms import EX_FAILURE
from celery.worker import state
from kombu import Producer

WATCHDOG_INTERVAL_SECONDS = 1
SHUTDOWN_TIMEOUT_SECONDS = 20

logger = logging.getLogger(__name__)


class ReconnectingScheduler(Scheduler):
    """An in-memory scheduler that publishes each message on a new broker connection.

    Beat's own long-lived producer stays disconnected for good after a PostgreSQL outage.
    """

    def apply_entry(self, entry: ScheduleEntry, producer: Producer | None = None) -> None:
        try:
            with self.app.connection_for_write() as connection:
                self.apply_async(entry, Producer(connection, auto_declare=False), advance=False)
        except Exception as error:
            # The base class would log two stack traces for every job that is due.
            logger.warning("Cannot schedule jobs: %s", type(error.__context__ or error).__name__)


class BeatWatchdog(bootsteps.StartStopStep):
    """Stop the worker with a failure code when beat dies, so that its supervisor restarts both."""

    requires = ("celery.worker.components:Timer", "celery.worker.components:Beat")

    def start(self, worker: Any) -> None:
        worker.timer.call_repeatedly(WATCHDOG_INTERVAL_SECONDS, self._check_beat, (worker.beat,))

    def _check_beat(self, beat: Any) -> None:
        if state.should_stop is None and not beat.is_alive():
            logger.critical("Beat exited with code %s; stopping the worker", beat.exitcode)
            # As Celery's own signal handlers do. Its type stubs omit the exit code.
            cast(Any, state).should_stop = EX_FAILURE
            # A warm shutdown waits for running jobs without a limit, while no other job is
            # scheduled. A job that is interrupted continues after the restart.
            exit_timer = threading.Timer(SHUTDOWN_TIMEOUT_SECONDS, os._exit, (EX_FAILURE,))
            exit_timer.daemon = True
            exit_timer.start()

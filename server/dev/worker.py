"""The development worker, with beat. Mail is written to var/mail instead of being sent."""

import signal

from celery.signals import worker_shutting_down

from dev.fake_payment_gateway import create_development_gateway
from dev.mail_capture import CapturingMailSender
from dev.settings import DATA_DIRECTORY, create_development_settings
from fieldhouse.worker import create_worker


def ignore_further_interrupts(**_details: object) -> None:
    """Ctrl-C sends SIGINT from the terminal and from concurrently; the second would abort a job."""
    signal.signal(signal.SIGINT, signal.SIG_IGN)


if __name__ == "__main__":
    worker_shutting_down.connect(ignore_further_interrupts)
    worker = create_worker(
        create_development_settings(),
        mail_sender=CapturingMailSender(DATA_DIRECTORY / "mail"),
        payment_gateway=create_development_gateway(),
    )
    worker.conf.worker_redirect_stdouts = False
    worker.worker_main(["--quiet", "worker", "--beat", "--pool=solo", "--loglevel=WARNING"])

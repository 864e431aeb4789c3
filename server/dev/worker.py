"""The development worker, with beat. Mail is written to var/mail instead of being sent."""

from dev.fake_payment_gateway import create_development_gateway
from dev.mail_capture import CapturingMailSender
from dev.settings import DATA_DIRECTORY, create_development_settings
from fieldhouse.worker import create_worker

if __name__ == "__main__":
    worker = create_worker(
        create_development_settings(),
        mail_sender=CapturingMailSender(DATA_DIRECTORY / "mail"),
        payment_gateway=create_development_gateway(),
    )
    worker.conf.worker_redirect_stdouts = False
    worker.worker_main(["--quiet", "worker", "--beat", "--pool=solo", "--loglevel=WARNING"])

"""The API and the worker, assembled from the environment's settings."""

from celery import Celery
from fastapi import FastAPI

from fieldhouse.config import Settings, WorkerSettings, load_settings
from fieldhouse.mail.smtp import SmtpMailSender
from fieldhouse.main import create_app
from fieldhouse.worker import create_worker


def create_production_app() -> FastAPI:
    return create_app(load_settings(Settings))


def create_production_worker() -> Celery:
    settings = load_settings(WorkerSettings)
    return create_worker(settings, mail_sender=SmtpMailSender(settings))

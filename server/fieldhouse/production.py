"""The API and the worker, assembled from the environment's settings."""

import gc

from celery import Celery
from fastapi import FastAPI
from sqlalchemy.orm import configure_mappers

from fieldhouse.billing.gateway_loading import load_payment_gateway
from fieldhouse.core.config import Settings, WorkerSettings, load_settings
from fieldhouse.core.database import import_models
from fieldhouse.mail.smtp import SmtpMailSender
from fieldhouse.main import create_app
from fieldhouse.worker import create_worker


def tune_garbage_collector() -> None:
    # A full collection pauses every request. Exclude the objects that live until exit.
    gc.collect()
    gc.freeze()
    # At the default of 700, a list's rows are scanned several times before its request ends.
    gc.set_threshold(10_000)


def create_production_app() -> FastAPI:
    settings = load_settings(Settings)
    app = create_app(settings, payment_gateway=load_payment_gateway(settings.payment_gateway))
    configure_mappers()
    tune_garbage_collector()
    return app


def create_production_worker() -> Celery:
    settings = load_settings(WorkerSettings)
    worker = create_worker(
        settings,
        mail_sender=SmtpMailSender(settings),
        payment_gateway=load_payment_gateway(settings.payment_gateway),
    )
    # The forked processes share the parent's memory until they write to it, which configuring the
    # mappers and collecting garbage would do in each of them.
    import_models()
    configure_mappers()
    gc.collect()
    gc.freeze()
    return worker

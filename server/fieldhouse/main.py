"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, Depends, FastAPI
from fastapi.staticfiles import StaticFiles
from pydantic.alias_generators import to_camel

from fieldhouse.admin.application import mount_back_office, render_error
from fieldhouse.attendance.routers.days import router as days_router
from fieldhouse.attendance.routers.instructors import router as instructors_router
from fieldhouse.attendance.routers.safety_sheets import router as safety_sheets_router
from fieldhouse.attendance.routers.sessions import router as sessions_router
from fieldhouse.auth.dependencies import authenticate_request
from fieldhouse.auth.routers.account import router as account_router
from fieldhouse.auth.routers.credentials import router as credentials_router
from fieldhouse.auth.routers.passwords import router as passwords_router
from fieldhouse.auth.routers.profile import router as profile_router
from fieldhouse.auth.routers.sign_in import router as sign_in_router
from fieldhouse.auth.routers.tokens import router as tokens_router
from fieldhouse.autopay.router import router as autopay_router
from fieldhouse.availability.router import router as availability_router
from fieldhouse.billing.gateway import PaymentGateway
from fieldhouse.billing.routers.cards import router as cards_router
from fieldhouse.billing.routers.invoices import router as invoices_router
from fieldhouse.billing.routers.payments import router as payments_router
from fieldhouse.branches.router import public_router as public_branches_router
from fieldhouse.branches.router import router as branches_router
from fieldhouse.calendars.routers.feed import router as calendar_feed_router
from fieldhouse.calendars.routers.subscription import router as calendar_subscription_router
from fieldhouse.checkout.routers.cancellations import router as cancellations_router
from fieldhouse.checkout.routers.changes import router as changes_router
from fieldhouse.checkout.routers.orders import router as orders_router
from fieldhouse.checkout.routers.wizard import router as wizard_router
from fieldhouse.closures.router import router as closures_router
from fieldhouse.core.config import Settings
from fieldhouse.core.connection_queues import ConnectionQueues
from fieldhouse.core.database import (
    POOL_TIMEOUT_SECONDS,
    apply_planner_settings,
    create_engine,
    create_session_factory,
)
from fieldhouse.core.error_handlers import register_error_handlers
from fieldhouse.core.healthz import router as healthz_router
from fieldhouse.core.middleware.app_version import AppVersionMiddleware
from fieldhouse.core.middleware.body_limit import BodyLimitMiddleware
from fieldhouse.core.middleware.compression import CompressionMiddleware
from fieldhouse.core.middleware.default_headers import DefaultHeadersMiddleware
from fieldhouse.core.middleware.language import LanguageMiddleware
from fieldhouse.core.middleware.overload import DatabaseOutageMiddleware, RequestLimitMiddleware
from fieldhouse.core.middleware.request_log import RequestLogMiddleware
from fieldhouse.core.middleware.transfer_timeout import TransferTimeoutMiddleware
from fieldhouse.core.schemas import ErrorResponse
from fieldhouse.documents.router import router as documents_router
from fieldhouse.favorites.router import router as favorites_router
from fieldhouse.health.routers.contacts import router as contacts_router
from fieldhouse.health.routers.immunizations import router as immunizations_router
from fieldhouse.health.routers.records import router as health_records_router
from fieldhouse.health.routers.restrictions import router as restrictions_router
from fieldhouse.households.router import router as households_router
from fieldhouse.idempotency.router import router as outcomes_router
from fieldhouse.incidents.routers.guardians import router as guardians_router
from fieldhouse.incidents.routers.incidents import router as incidents_router
from fieldhouse.mail.router import router as unsubscribe_router
from fieldhouse.memberships.router import router as memberships_router
from fieldhouse.notifications.events import EventListener
from fieldhouse.notifications.responses import build_live_messages
from fieldhouse.notifications.routers.devices import router as devices_router
from fieldhouse.notifications.routers.live import router as live_router
from fieldhouse.notifications.routers.notifications import router as notifications_router
from fieldhouse.notifications.routers.preferences import router as preferences_router
from fieldhouse.privacy.router import router as privacy_router
from fieldhouse.registrations.routers.eligibility import router as eligibility_router
from fieldhouse.registrations.routers.registrations import router as registrations_router
from fieldhouse.rentals.router import router as rentals_router
from fieldhouse.search.routers.classes import router as classes_router
from fieldhouse.search.routers.groups import router as program_groups_router
from fieldhouse.search.routers.offerings import router as offerings_router
from fieldhouse.search.routers.results import router as search_router
from fieldhouse.staff_home.router import router as staff_home_router
from fieldhouse.staff_tasks.router import router as tasks_router
from fieldhouse.sync.router import router as sync_router
from fieldhouse.tickets.router import router as scanner_router
from fieldhouse.uploads.router import router as uploads_router
from fieldhouse.weekly_bookings.router import router as weekly_bookings_router

PUBLIC_ROUTERS: list[APIRouter] = [
    healthz_router,
    calendar_feed_router,
    sign_in_router,
    tokens_router,
    passwords_router,
    credentials_router,
    public_branches_router,
    unsubscribe_router,
    # The WebSocket authenticates with its first message.
    live_router,
]

AUTHENTICATED_ROUTERS: list[APIRouter] = [
    sync_router,
    profile_router,
    account_router,
    branches_router,
    households_router,
    memberships_router,
    notifications_router,
    preferences_router,
    devices_router,
    uploads_router,
    health_records_router,
    contacts_router,
    restrictions_router,
    immunizations_router,
    privacy_router,
    offerings_router,
    classes_router,
    favorites_router,
    weekly_bookings_router,
    eligibility_router,
    registrations_router,
    calendar_subscription_router,
    program_groups_router,
    search_router,
    orders_router,
    wizard_router,
    cancellations_router,
    changes_router,
    rentals_router,
    closures_router,
    availability_router,
    invoices_router,
    payments_router,
    cards_router,
    autopay_router,
    documents_router,
    days_router,
    staff_home_router,
    instructors_router,
    sessions_router,
    safety_sheets_router,
    incidents_router,
    guardians_router,
    tasks_router,
    scanner_router,
    outcomes_router,
]


def create_app(settings: Settings, *, payment_gateway: PaymentGateway | None = None) -> FastAPI:
    engine = create_engine(
        str(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
    )
    apply_planner_settings(engine)
    # A database restart closes the pooled connections too, so on_disconnect disposes of the pool.
    event_listener = EventListener(
        str(settings.database_url), build_messages=build_live_messages, on_disconnect=engine.dispose
    )

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        async with event_listener.run_in_background():
            yield
        await engine.dispose()

    app = FastAPI(
        title="Fieldhouse",
        version="1.2.0",
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        # The interactive documentation loads its assets from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.payment_gateway = payment_gateway
    app.state.engine = engine
    app.state.event_listener = event_listener
    app.state.session_factory = create_session_factory(engine)
    app.state.autocommit_session_factory = create_session_factory(
        engine.execution_options(isolation_level="AUTOCOMMIT")
    )
    app.state.connection_queues = ConnectionQueues(
        timeout_seconds=POOL_TIMEOUT_SECONDS, pool_size=settings.database_pool_size
    )

    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware, render_error_page=render_error)
    app.add_middleware(TransferTimeoutMiddleware)
    app.add_middleware(DatabaseOutageMiddleware)
    app.add_middleware(RequestLimitMiddleware, max_request_count=settings.max_requests_in_flight)
    app.add_middleware(AppVersionMiddleware, settings=settings)
    app.add_middleware(LanguageMiddleware)
    app.add_middleware(DefaultHeadersMiddleware)
    app.add_middleware(CompressionMiddleware)
    app.add_middleware(RequestLogMiddleware)
    for router in PUBLIC_ROUTERS:
        app.include_router(router)
    for router in AUTHENTICATED_ROUTERS:
        app.include_router(router, dependencies=[Depends(authenticate_request)])
    app.mount("/static", StaticFiles(packages=[("fieldhouse", "static")]), name="static")
    mount_back_office(app)
    return app

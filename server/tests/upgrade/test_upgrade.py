"""Migration of a database that the server of commit 75f2eb7 wrote.

database.sql is its dump, and responses.json holds that server's responses by user and path.
"""

import asyncio
import json
from contextlib import asynccontextmanager
from datetime import datetime
from pathlib import Path
from types import SimpleNamespace

import psycopg
import pytest
import time_machine
from httpx import ASGITransport
from sqlalchemy import select

from dev.databases import create_temporary_database
from dev.settings import create_development_settings
from fieldhouse.billing.models import Invoice, InvoiceLine
from fieldhouse.jobs import JOBS, JobContext
from fieldhouse.main import create_app
from fieldhouse.migrations.runner import migrate_database
from tests.support.admin import AdminClient, read_text
from tests.support.attendance import build_mark, sync_marks
from tests.support.checkout import get_registration, post_checkout
from tests.support.registrations import post_cancellation


def sort_attendance(json_object):
    """Sort a roster's `attendance`, whose order the API does not define."""
    if isinstance(json_object.get("attendance"), list):
        json_object["attendance"].sort(key=lambda record: record["personId"])
    return json_object


DIRECTORY = Path(__file__).parent
RECORDING = json.loads((DIRECTORY / "responses.json").read_bytes(), object_hook=sort_attendance)
RECORDED_AT = datetime.fromisoformat(RECORDING["recordedAt"])
RESPONSES = RECORDING["responses"]

# Has a hold, a part refund, tickets, a rental and two children who share a contact.
DANA = "dana@example.org"
# Has the waitlist offer for Pottery.
ELENA = "elena@example.org"
# Has a pending payment and is next on the waitlist for Pottery.
NOOR = "noor@example.org"


def select_recorded_fields(actual, recorded):
    """Return `actual` without the object keys, at any depth, that `recorded` lacks."""
    if isinstance(actual, dict) and isinstance(recorded, dict):
        keys = actual.keys() & recorded.keys()
        return {key: select_recorded_fields(actual[key], recorded[key]) for key in keys}
    if isinstance(actual, list) and isinstance(recorded, list) and len(actual) == len(recorded):
        return list(map(select_recorded_fields, actual, recorded))
    return actual


def find_recorded_registration(email, title):
    items = RESPONSES[email]["/registrations"]["items"]
    return next(SimpleNamespace(id=item["id"]) for item in items if item["title"] == title)


def restore_and_migrate(database_url):
    with psycopg.connect(database_url) as connection:
        connection.execute((DIRECTORY / "database.sql").read_bytes())
    with time_machine.travel(RECORDED_AT, tick=False):
        migrate_database(database_url)


@asynccontextmanager
async def open_upgraded_app(gateway):
    with create_temporary_database() as database_url:
        await asyncio.to_thread(restore_and_migrate, database_url)
        settings = create_development_settings(database_url=database_url)
        app = create_app(settings, payment_gateway=gateway)
        async with app.router.lifespan_context(app):
            yield app


async def run_app_job(app, name):
    context = JobContext(
        settings=app.state.settings,
        session_factory=app.state.session_factory,
        mail_sender=None,
        payment_gateway=app.state.payment_gateway,
    )
    await next(job for job in JOBS if job.name == name).run(context)


@pytest.fixture(autouse=True)
def recording_time(clock):
    clock.move_to(RECORDED_AT)


@pytest.fixture(scope="module")
async def read_only_app(shared_gateway):
    async with open_upgraded_app(shared_gateway) as app:
        yield app


@pytest.fixture
async def writable_app(gateway):
    async with open_upgraded_app(gateway) as app:
        yield app


@pytest.fixture
def sign_in(create_client):
    def sign_in(app, email):
        user = SimpleNamespace(auth_subject=RESPONSES[email]["/me"]["authSubject"])
        return create_client(user, app=app)

    return sign_in


@pytest.mark.parametrize(
    ("email", "path"), [(email, path) for email, paths in RESPONSES.items() for path in paths]
)
async def test_response_keeps_every_recorded_value(read_only_app, sign_in, email, path):
    expected = RESPONSES[email][path]

    response = await sign_in(read_only_app, email).get(path)

    actual = response.json(object_hook=sort_attendance)
    assert select_recorded_fields(actual, expected) == expected


@pytest.mark.parametrize(
    "email", ["morgan@example.org", "alex@example.org"], ids=["one_branch", "all_branches"]
)
async def test_admin_keeps_access_to_the_back_office(read_only_app, settings, email):
    transport = ASGITransport(read_only_app)
    async with AdminClient(transport=transport, base_url=settings.public_url) as client:
        await client.sign_in(email)

        response = await client.get("/admin/invoices/list")

    assert "Court 2 rental" in read_text(response)


async def test_stored_invoice_lines_get_a_type_and_a_revenue_category(read_only_app):
    statement = select(InvoiceLine.type, Invoice.revenue_category).join_from(InvoiceLine, Invoice)

    async with read_only_app.state.session_factory() as session:
        rows = await session.execute(statement.order_by(InvoiceLine.id))

    assert rows.all() == [
        ("spot", "sports"),
        ("spot", "sports"),
        ("withdrawal", "sports"),
        ("spot", "sports"),
        ("spot", "events"),
        ("spot", "events"),
        ("rental", "rentals"),
        ("extra", "rentals"),
    ]


async def test_hold_can_be_paid_with_the_saved_card(writable_app, sign_in, gateway):
    client = sign_in(writable_app, DANA)
    hold = find_recorded_registration(DANA, "Water Safety")
    card = SimpleNamespace(id=RESPONSES[DANA]["/cards"][0]["id"])

    await post_checkout(client, hold, card, total_cents=4000)

    assert (await get_registration(client, hold))["status"] == "confirmed"
    assert gateway.ledger.calculate_net_cents() == 4000


async def test_declined_offer_passes_to_the_next_household(writable_app, sign_in):
    offer = find_recorded_registration(ELENA, "Pottery")
    next_entry = find_recorded_registration(NOOR, "Pottery")

    await post_cancellation(sign_in(writable_app, ELENA), offer)

    assert (await get_registration(sign_in(writable_app, NOOR), next_entry))["canAcceptOffer"]


async def test_pending_payment_confirms_its_registration(writable_app, sign_in, gateway, clock):
    registration = find_recorded_registration(NOOR, "Adult Tennis")
    [payment] = RESPONSES[NOOR]["/payments"]["items"]
    gateway.ledger.insert_charge(payment["id"], payment["amountCents"], None)
    clock.shift(60)

    await run_app_job(writable_app, "resolve_payments")

    response = await get_registration(sign_in(writable_app, NOOR), registration)
    assert response["status"] == "confirmed"


async def test_copies_of_a_contact_become_one_record(read_only_app, sign_in):
    client = sign_in(read_only_app, DANA)
    children = [person for person in RESPONSES[DANA]["/household"]["persons"] if person["isMinor"]]

    details = [(await client.get(f"/persons/{child['id']}")).json() for child in children]

    contacts = {item["contactId"]: item["name"] for child in details for item in child["contacts"]}
    assert sorted(contacts.values()) == ["June Okafor", "Ruth Okafor"]


async def test_stored_pickup_survives_a_new_mark(writable_app, sign_in):
    email, roster = next(
        (email, response)
        for email, responses in RESPONSES.items()
        for path, response in responses.items()
        if path.endswith("/roster")
    )
    record = next(item for item in roster["attendance"] if item["pickup"])
    occurrence, person = (
        SimpleNamespace(id=record["sessionId"]),
        SimpleNamespace(id=record["personId"]),
    )

    result = await sync_marks(sign_in(writable_app, email), build_mark(occurrence, person, "late"))

    assert result["attendance"][0]["pickup"]["adultName"] == "June Okafor"

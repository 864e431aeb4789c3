"""Requests and reads that the registration tests share."""

from uuid import uuid4

from sqlalchemy import select

from dev.factories.registrations import create_registration
from fieldhouse.registrations.models import Registration
from fieldhouse.registrations.states import RegistrationStatus


async def post_registration(client, offering, persons, *, idempotency_key=None, **body):
    participants = [{"personId": str(person.id)} for person in persons]
    return await client.post(
        "/registrations",
        json={"refId": str(offering.id), "participants": participants, **body},
        headers={"Idempotency-Key": idempotency_key or str(uuid4())},
    )


async def post_cancellation(client, registration):
    return await client.post(f"/registrations/{registration.id}/cancel")


async def post_decline(client, registration):
    return await client.post(f"/registrations/{registration.id}/decline")


async def create_waitlist_entry(session, offering, persons=()):
    return await create_registration(
        session, offering, persons, status=RegistrationStatus.WAITLISTED
    )


async def get_stored_status(session, registration):
    return await session.scalar(
        select(Registration.status).where(Registration.id == registration.id)
    )

"""Requests and reads that the registration tests share."""

from uuid import uuid4

from sqlalchemy import select

from fieldhouse.registrations.models import Registration


async def post_registration(client, offering, persons, *, idempotency_key=None, **body):
    participants = [{"personId": str(person.id)} for person in persons]
    return await client.post(
        "/registrations",
        json={"refId": str(offering.id), "participants": participants, **body},
        headers={"Idempotency-Key": idempotency_key or str(uuid4())},
    )


async def post_cancellation(client, registration):
    return await client.post(f"/registrations/{registration.id}/cancel")


async def get_stored_status(session, registration):
    return await session.scalar(
        select(Registration.status).where(Registration.id == registration.id)
    )

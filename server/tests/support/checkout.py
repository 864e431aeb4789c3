"""Requests and reads that the checkout tests share."""

from uuid import uuid4


async def get_registration(client, registration):
    return (await client.get(f"/registrations/{registration.id}")).json()


async def get_checkout(client, registration):
    return (await client.get(f"/registrations/{registration.id}/checkout")).json()


async def put_participants(client, registration, persons, **body):
    participants = [{"personId": str(person.id)} for person in persons]
    return await client.put(
        f"/registrations/{registration.id}/participants",
        json={"participants": participants, **body},
    )


async def post_signature(client, registration, person, form, **overrides):
    response = {
        "personId": str(person.id),
        "formId": str(form.id),
        "version": form.version,
        "answers": {},
        "signedName": "Dana Whitfield",
    }
    return await client.post(
        f"/registrations/{registration.id}/form-responses",
        json={"responses": [response | overrides]},
    )


async def put_health(client, registration, person, **details):
    return await client.put(
        f"/registrations/{registration.id}/health",
        json={"participants": [{"personId": str(person.id), **details}]},
    )


async def post_checkout(client, registration, card=None, *, total_cents, idempotency_key=None):
    return await client.post(
        f"/registrations/{registration.id}/checkout",
        json={"expectedTotalCents": total_cents, "cardId": card and str(card.id)},
        headers={"Idempotency-Key": idempotency_key or str(uuid4())},
    )


async def delete_participant(client, registration, person):
    return await client.delete(f"/registrations/{registration.id}/participants/{person.id}")

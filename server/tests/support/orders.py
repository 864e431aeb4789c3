"""Requests that the order tests share."""

from types import SimpleNamespace
from uuid import uuid4

from tests.support.checkout import get_checkout


def build_item(offering, *persons, **options):
    participants = [{"personId": str(person.id)} for person in persons]
    return {"refId": str(offering.id), "participants": participants, **options}


async def post_order(client, *items, **body):
    return await client.post(
        "/orders", json={"items": items, **body}, headers={"Idempotency-Key": str(uuid4())}
    )


async def put_order(client, order, *items, **body):
    return await client.put(f"/orders/{order['orderId']}", json={"items": items, **body})


def get_reference(order, index=0):
    """Return a registration of `order` in the shape that the other request helpers take."""
    return SimpleNamespace(id=order["registrations"][index]["id"])


def list_statuses(order):
    return [registration["status"] for registration in order["registrations"]]


async def prepare_order(client, *items, **body):
    """Place an order without forms, confirm its health details and return its state."""
    order = (await post_order(client, *items, **body)).raise_for_status().json()
    participants = [{"personId": person["id"]} for person in order["participants"]]
    await client.put(
        f"/registrations/{get_reference(order).id}/health", json={"participants": participants}
    )
    return await get_checkout(client, get_reference(order))


async def pay_order(client, order, card, **body):
    return await client.post(
        f"/registrations/{get_reference(order).id}/checkout",
        json={"expectedTotalCents": order["totalCents"], "cardId": str(card.id), **body},
        headers={"Idempotency-Key": str(uuid4())},
    )


async def pay_deposit(client, order, card):
    return await pay_order(
        client, order, card, autopayInstallments=order["deposit"]["installments"]
    )

from uuid import uuid4

from fieldhouse.core.clock import get_current_time


def build_report(**overrides):
    defaults = {
        "type": "injury",
        "occurredAt": get_current_time().isoformat(),
        "location": "Teaching Pool",
        "peopleInvolved": "Ben Castillo",
        "description": "Ben scraped his knee.",
    }
    return defaults | overrides


async def post_incident(client, *, idempotency_key=None, **overrides):
    headers = {"Idempotency-Key": idempotency_key or str(uuid4())}
    return await client.post("/incidents", json=build_report(**overrides), headers=headers)


async def list_incident_ids(client, **params):
    response = await client.get("/incidents", params=params)
    return [incident["id"] for incident in response.json()["items"]]

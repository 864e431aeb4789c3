from uuid import uuid4


async def scan_code(client, event, code, *, idempotency_key=None):
    response = await client.post(
        f"/scanner/events/{event.id}/scans",
        json={"code": code},
        headers={"Idempotency-Key": idempotency_key or str(uuid4())},
    )
    return response.json()

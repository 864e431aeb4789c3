import asyncio
import json

TIMEOUT_SECONDS = 30


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))

"""The operations of openapi.json, and sending a request to one by its id."""

import json
from pathlib import Path
from urllib.parse import quote, urlencode

from dev.factories.uploads import create_file_content

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
OPENAPI = json.loads(OPENAPI_PATH.read_bytes())
OPERATIONS = {
    operation["operationId"]: operation | {"method": method.upper(), "path": path}
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}


async def send_request(client, operation_id, request):
    """Encode `request` here, because httpx refuses to encode a lone surrogate."""
    operation = OPERATIONS[operation_id]
    path_values = {
        name: quote(str(value), safe="", errors="surrogatepass")
        for name, value in request.get("path", {}).items()
    }
    url = f"{operation['path'].format_map(path_values)}?{_encode_form(request.get('query', {}))}"
    headers = {
        name: value.encode(errors="surrogatepass")
        for name, value in request.get("header", {}).items()
    }
    content = files = None
    if "json" in request:
        content, headers["Content-Type"] = json.dumps(request["json"]), "application/json"
    elif "form" in request:
        content = _encode_form(request["form"])
        headers["Content-Type"] = "application/x-www-form-urlencoded"
    elif "multipart" in request:
        file_name = str(request["multipart"]["file"]).encode(errors="replace").decode()
        files = {"file": (file_name, create_file_content())}
    return await client.request(
        operation["method"], url, headers=headers, content=content, files=files
    )


def _encode_form(values):
    return urlencode(values, doseq=True, errors="surrogatepass")

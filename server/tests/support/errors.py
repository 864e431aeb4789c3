def get_error(response):
    """Return the status code and the error code of an error response."""
    return response.status_code, response.json()["code"]

def get_error(response):
    """Return the status and the error code, e.g. (404, "not_found")."""
    return response.status_code, response.json()["code"]

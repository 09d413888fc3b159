def list_field_errors(response):
    """The `(field, code)` pairs of a 422 response."""
    return [(error["field"], error["code"]) for error in response.json()["fieldErrors"]]

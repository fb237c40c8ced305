from typing import Any

from pydantic.json_schema import models_json_schema

from turnout.websocket.schemas import SocketClientMessage, SocketServerMessage


def get_message_schemas() -> dict[str, Any]:
    """Return the messages' JSON schemas by name. OpenAPI has no WebSocket routes, so FastAPI omits them."""
    _, document = models_json_schema(
        [(SocketClientMessage, "validation"), (SocketServerMessage, "validation")],
        ref_template="#/components/schemas/{model}",
    )
    return dict(document["$defs"])

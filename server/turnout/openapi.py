import json
from pathlib import Path

from turnout.main import create_api
from turnout.websocket.openapi import get_message_schemas

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi_document() -> str:
    document = create_api().openapi()
    document["components"]["schemas"] |= get_message_schemas()
    return json.dumps(document, indent=2, ensure_ascii=False) + "\n"

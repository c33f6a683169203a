"""Write openapi.json from the routes. No database connection is opened."""

import json
from pathlib import Path

from dev.databases import DEFAULT_DATABASE_URL
from three_spoons import create_app
from three_spoons.config import read_config

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi() -> str:
    app = create_app(read_config({"DATABASE_URL": DEFAULT_DATABASE_URL}))
    result = app.test_cli_runner().invoke(args=["openapi", "print"], catch_exceptions=False)
    return json.dumps(json.loads(result.stdout), indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi())

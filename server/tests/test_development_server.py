import sys

import pytest

from dev.databases import read_development_config
from dev.run_server import create_development_app, main


def test_allows_the_previews_preflight_request(config):
    http_client = create_development_app(config).test_client()

    response = http_client.options(
        "/sync/push",
        headers={
            "Origin": "http://localhost:8081",
            "Access-Control-Request-Method": "POST",
            "Access-Control-Request-Headers": "x-install-id",
        },
    )

    assert response.status_code == 200
    assert response.headers["Access-Control-Allow-Origin"] == "http://localhost:8081"
    assert response.headers["Access-Control-Allow-Headers"] == "x-install-id"


def test_database_name_replaces_only_the_name_in_database_url(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://user@localhost:5433/first?sslmode=require")

    url = read_development_config("second").database_url

    assert str(url) == "postgresql+psycopg2://user@localhost:5433/second?sslmode=require"


def test_exits_with_one_line_when_postgresql_is_unreachable(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///absent?host={tmp_path}")
    monkeypatch.setattr(sys, "argv", ["run_server"])

    with pytest.raises(SystemExit, match=r"\A[^\n]*DATABASE_URL[^\n]*\Z"):
        main()

import pytest

from three_spoons.config import ConfigError, read_config

ENVIRONMENT = {"DATABASE_URL": "postgresql:///example"}


def test_rate_limit_defaults_to_600_per_minute():
    assert read_config(ENVIRONMENT).rate_limit == "600/minute"


def test_trusted_proxy_count_defaults_to_zero():
    assert read_config(ENVIRONMENT).trusted_proxy_count == 0


def test_database_url_is_required():
    with pytest.raises(ConfigError, match="DATABASE_URL"):
        read_config({})


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg2"])
def test_database_url_uses_psycopg2(scheme):
    config = read_config({"DATABASE_URL": f"{scheme}:///example"})

    assert str(config.database_url) == "postgresql+psycopg2:///example"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "sqlite://"),
        ("RATE_LIMIT", ""),
        ("RATE_LIMIT", "600"),
        ("TRUSTED_PROXY_COUNT", "-1"),
    ],
)
def test_invalid_setting_raises_an_error_that_names_it(name, value):
    with pytest.raises(ConfigError, match=name):
        read_config({**ENVIRONMENT, name: value})

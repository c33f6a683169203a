def get_pull_status(client, **kwargs):
    return client.send("GET", "/sync/pull", **kwargs).status_code


def test_limit_is_shared_by_all_sync_routes(create_configured_client):
    client = create_configured_client(rate_limit="2/hour")
    client.push()
    client.pull()

    response = client.send_delete()

    assert response.status_code == 429
    assert response.json == {"status": 429, "message": "Too Many Requests", "errors": []}
    assert int(response.headers["Retry-After"]) > 0


def test_unauthenticated_requests_count_towards_the_limit(create_configured_client):
    client = create_configured_client(rate_limit="1/hour")

    assert get_pull_status(client, headers={"X-Install-Id": ""}) == 401
    assert get_pull_status(client) == 429


def test_health_is_exempt(create_configured_client):
    client = create_configured_client(rate_limit="1/hour")
    client.pull()

    assert client.send("GET", "/health").status_code == 200


def test_each_address_has_its_own_limit(create_configured_client):
    client = create_configured_client(rate_limit="1/hour")
    client.pull()

    assert get_pull_status(client, environ_base={"REMOTE_ADDR": "192.0.2.1"}) == 200


def test_forwarded_address_is_ignored_without_a_trusted_proxy(create_configured_client):
    client = create_configured_client(rate_limit="1/hour")
    client.pull()

    assert get_pull_status(client, headers={"X-Forwarded-For": "192.0.2.1"}) == 429


def test_client_address_is_the_one_that_the_trusted_proxy_appended(create_configured_client):
    client = create_configured_client(rate_limit="1/hour", trusted_proxy_count=1)

    statuses = [
        get_pull_status(client, headers={"X-Forwarded-For": addresses})
        for addresses in ("192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1")
    ]

    assert statuses == [200, 200, 429]

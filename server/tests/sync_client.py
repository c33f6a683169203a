"""A test client for one install."""

from uuid import uuid4

from dev.wire_records import create_push_body

EMPTY_PAGE = {
    "babies": [],
    "trials": [],
    "achievements": [],
    "settings": None,
    "tombstones": [],
    "cursor": "1970-01-01T00:00:00.000000Z",
    "hasMore": False,
}


class SyncClient:
    """`send_*` methods return the response. `push` and `pull` assert 200 and return its body."""

    def __init__(self, app):
        self.app = app
        self.install_id = str(uuid4())

    def send(self, method, path, **kwargs):
        headers = {"X-Install-Id": self.install_id, **kwargs.pop("headers", {})}
        return self.app.test_client().open(path, method=method, headers=headers, **kwargs)

    def send_push(self, **collections):
        return self.send("POST", "/sync/push", json=create_push_body(**collections))

    def send_pull(self, since=None):
        return self.send("GET", "/sync/pull", query_string={"since": since})

    def send_delete(self):
        return self.send("DELETE", "/sync")

    def push(self, **collections):
        response = self.send_push(**collections)
        assert response.status_code == 200, response.json
        return response.json

    def pull(self, since=None):
        response = self.send_pull(since)
        assert response.status_code == 200, response.json
        return response.json

    def pull_pages(self, since=None):
        pages = [self.pull(since)]
        while pages[-1]["hasMore"]:
            pages.append(self.pull(pages[-1]["cursor"]))
        return pages


def summarize_error(response):
    """Return the status code and the fields that the error names."""
    return response.status_code, [error["field"] for error in response.json["errors"]]

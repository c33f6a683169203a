"""Size limits, which the app enforces too. Text lengths count Unicode code points."""

MAX_BODY_BYTES = 4 * 1024 * 1024
MAX_PUSH_RECORDS = 500
MAX_PAGE_RECORDS = 1_000

MAX_LIVE_BABIES = 50
MAX_LIVE_TRIALS = 50_000
MAX_INSTALL_ROWS = 250_000

MAX_NAME_LENGTH = 40
MAX_AVATAR_LENGTH = 16
MAX_DISH_NAME_LENGTH = 60
MAX_NOTES_LENGTH = 500
MAX_IDENTIFIER_LENGTH = 64
MAX_TRIAL_NUMBER = 99


class LimitExceededError(Exception):
    """A request exceeds a size limit. `field` names the part of the request that does."""

    def __init__(self, field: str, message: str) -> None:
        super().__init__(message)
        self.field = field

"""Deleting an install's cloud copy."""

from sqlalchemy.orm import Session

from three_spoons.models import EPOCH
from three_spoons.sync import storage
from three_spoons.sync.installs import lock_install


def revoke_install(session: Session, install_hash: bytes) -> None:
    """Erase the install's records, keeping only its hash and the revoked flag.

    An unknown install is revoked too, so that a first push still in flight stores nothing.
    """
    with session.begin():
        install = lock_install(session, install_hash)
        storage.delete_all_records(session, install)
        install.last_stored_at = EPOCH
        install.is_revoked = True

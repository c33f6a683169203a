"""Create the sync tables"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "installs",
        sa.Column("install_hash", sa.LargeBinary(), nullable=False),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("last_stored_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("live_baby_count", sa.Integer(), nullable=False),
        sa.Column("live_trial_count", sa.Integer(), nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "live_baby_count >= 0 AND live_trial_count >= 0 AND row_count >= 0",
            name=op.f("ck_installs_counts_not_negative"),
        ),
        sa.CheckConstraint(
            "octet_length(install_hash) = 32", name=op.f("ck_installs_install_hash_is_sha256")
        ),
        sa.PrimaryKeyConstraint("install_hash", name=op.f("pk_installs")),
    )
    op.create_table(
        "achievements",
        sa.Column("install_hash", sa.LargeBinary(), nullable=False),
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("baby_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("unlocked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("stored_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("id <> ''", name=op.f("ck_achievements_id_not_empty")),
        sa.ForeignKeyConstraint(
            ["install_hash"], ["installs.install_hash"], name=op.f("fk_achievements_install_hash")
        ),
        sa.PrimaryKeyConstraint("install_hash", "id", "baby_id", name=op.f("pk_achievements")),
    )
    op.create_table(
        "babies",
        sa.Column("install_hash", sa.LargeBinary(), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("name", sa.String(length=40), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column("avatar", sa.String(length=16), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("stored_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("name <> ''", name=op.f("ck_babies_name_not_empty")),
        sa.ForeignKeyConstraint(
            ["install_hash"], ["installs.install_hash"], name=op.f("fk_babies_install_hash")
        ),
        sa.PrimaryKeyConstraint("install_hash", "id", name=op.f("pk_babies")),
    )
    op.create_table(
        "settings",
        sa.Column("install_hash", sa.LargeBinary(), nullable=False),
        sa.Column("theme_id", sa.String(length=64), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("stored_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("theme_id <> ''", name=op.f("ck_settings_theme_id_not_empty")),
        sa.ForeignKeyConstraint(
            ["install_hash"], ["installs.install_hash"], name=op.f("fk_settings_install_hash")
        ),
        sa.PrimaryKeyConstraint("install_hash", name=op.f("pk_settings")),
    )
    op.create_table(
        "tombstones",
        sa.Column("install_hash", sa.LargeBinary(), nullable=False),
        sa.Column(
            "record_type",
            sa.Enum("baby", "trial", "achievement", name="record_type"),
            nullable=False,
        ),
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("baby_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("stored_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["install_hash"], ["installs.install_hash"], name=op.f("fk_tombstones_install_hash")
        ),
        sa.PrimaryKeyConstraint(
            "install_hash", "id", "record_type", "baby_id", name=op.f("pk_tombstones")
        ),
    )
    op.create_index(
        "uq_tombstones_baby_or_trial",
        "tombstones",
        ["install_hash", "id", "record_type"],
        unique=True,
        postgresql_where=sa.text("record_type <> 'achievement'"),
    )
    op.create_table(
        "trials",
        sa.Column("install_hash", sa.LargeBinary(), nullable=False),
        sa.Column("id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("baby_id", sa.Uuid(as_uuid=False), nullable=False),
        sa.Column("food_id", sa.String(length=64), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("trial_number", sa.SmallInteger(), nullable=False),
        sa.Column(
            "amount", sa.Enum("tiny", "small", "medium", "large", name="amount"), nullable=False
        ),
        sa.Column(
            "preference", sa.Enum("liked", "neutral", "disliked", name="preference"), nullable=False
        ),
        sa.Column("possible_reaction", sa.Boolean(), nullable=False),
        sa.Column("reaction_notes", sa.String(length=500), nullable=True),
        sa.Column("reaction_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("notes", sa.String(length=500), nullable=True),
        sa.Column("dish_name", sa.String(length=60), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("stored_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("food_id <> ''", name=op.f("ck_trials_food_id_not_empty")),
        sa.CheckConstraint(
            "trial_number BETWEEN 1 AND 99", name=op.f("ck_trials_trial_number_in_range")
        ),
        sa.ForeignKeyConstraint(
            ["install_hash"], ["installs.install_hash"], name=op.f("fk_trials_install_hash")
        ),
        sa.PrimaryKeyConstraint("install_hash", "id", name=op.f("pk_trials")),
    )
    for table_name in ("achievements", "babies", "tombstones", "trials"):
        op.create_index(
            f"uq_{table_name}_install_hash_stored_at",
            table_name,
            ["install_hash", "stored_at"],
            unique=True,
            postgresql_where=sa.text("stored_at > '-infinity'"),
        )


def downgrade() -> None:
    op.drop_table("trials")
    op.drop_index(
        "uq_tombstones_baby_or_trial",
        table_name="tombstones",
        postgresql_where=sa.text("record_type <> 'achievement'"),
    )
    op.drop_table("tombstones")
    op.drop_table("settings")
    op.drop_table("babies")
    op.drop_table("achievements")
    op.drop_table("installs")
    op.execute("DROP TYPE amount, preference, record_type")

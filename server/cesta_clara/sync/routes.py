from apiflask import APIBlueprint
from flask import Response, jsonify

from cesta_clara.auth.guard import get_current_user
from cesta_clara.database import commit_transaction
from cesta_clara.sync.batches import apply_batch
from cesta_clara.sync.schemas import Snapshot, SnapshotQuery, SyncRequest
from cesta_clara.sync.snapshots import read_snapshot

blueprint = APIBlueprint("sync", __name__)


@blueprint.get("/snapshot")
@blueprint.input(SnapshotQuery, location="query", arg_name="query")
@blueprint.output(Snapshot)
def get_snapshot(query: SnapshotQuery) -> Response:
    """Read the sections that changed since `knownRevision`."""
    return jsonify(read_snapshot(get_current_user().id, query))


@blueprint.post("/sync")
@blueprint.input(SyncRequest, arg_name="body")
@blueprint.output(Snapshot)
def sync_operations(body: SyncRequest) -> Response:
    """Apply a batch of outbox operations and read the result. Repeating it changes nothing."""
    snapshot = apply_batch(get_current_user(), body)
    commit_transaction()
    return jsonify(snapshot)

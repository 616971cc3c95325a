import json
import time
from contextlib import suppress

import psutil
import pytest
import socketio
from redis import Redis
from sqlalchemy import text

from benchmark.http_client import Request
from benchmark.scenarios.other_routes import IMPORTS_PATH
from benchmark.shopper import sign_in_shopper
from benchmark.suites.receipt import measure_import_ms
from dev.stubs.receipts import create_sample_qr_code
from dev.worker_process import WORKER_CONCURRENCY
from tests.resilience.writers import assert_written_exactly_once, keep_writing, wait_for_progress
from tests.support.polling import wait_until

RECOVERY_TIMEOUT_SECONDS = 60
COUNT_BLOCKED_WRITES = text(
    "SELECT count(*) FROM pg_locks WHERE relation = 'purchase_items'::regclass"
    " AND mode = 'RowExclusiveLock' AND NOT granted"
)


def count_failures(writers):
    return sum(writer.failure_count for writer in writers)


def try_import(shopper):
    with suppress(RuntimeError):
        return measure_import_ms(shopper, create_sample_qr_code("valid"))
    return None


def test_killing_the_workers_mid_write_loses_nothing(deployment):
    with keep_writing(deployment) as writers, deployment.engine.begin() as connection:
        # Holds each checkout after its purchase and stock are written, but before its items are.
        connection.execute(text("LOCK TABLE purchase_items IN SHARE MODE"))
        wait_until(lambda: connection.scalar(COUNT_BLOCKED_WRITES) > 0)
        for worker in psutil.Process(deployment.process_id).children():
            worker.kill()

    assert count_failures(writers) > 0
    assert_written_exactly_once(deployment, writers)


def test_postgresql_crash_loses_nothing(deployment, postgresql):
    with keep_writing(deployment) as writers, postgresql.keep_stopped():
        wait_until(lambda: all(writer.failure_count for writer in writers))

    assert_written_exactly_once(deployment, writers)


def test_no_write_fails_while_redis_is_down(deployment, redis):
    with keep_writing(deployment) as writers, redis.keep_stopped():
        wait_for_progress(writers)

    assert count_failures(writers) == 0
    assert_written_exactly_once(deployment, writers)


def test_sign_in_works_while_redis_is_down(deployment, redis):
    with redis.keep_stopped():
        assert sign_in_shopper(deployment).fetch_snapshot()["list"]["items"] == []


def test_receipt_import_recovers_after_both_services_restart(deployment, postgresql, redis):
    shopper = sign_in_shopper(deployment)
    with postgresql.keep_stopped(), redis.keep_stopped():
        time.sleep(1)

    wait_until(lambda: try_import(shopper), RECOVERY_TIMEOUT_SECONDS)

    assert len(shopper.fetch_snapshot()["stores"]) == 1


def test_worker_with_a_backlog_recovers_after_redis_restarts(deployment, redis):
    slow_import = Request("POST", IMPORTS_PATH, {"qrCode": create_sample_qr_code("slow")})
    for shopper in [sign_in_shopper(deployment) for _ in range(WORKER_CONCURRENCY + 2)]:
        shopper.client.send_request(slow_import)
    # The worker holds a message as unacknowledged until a process is free to run it.
    with Redis.from_url(redis.url) as client:
        wait_until(lambda: [client.hlen(key) for key in client.scan_iter("*unacked")] == [2])

    with redis.keep_stopped():
        time.sleep(1)

    wait_until(lambda: try_import(shopper), RECOVERY_TIMEOUT_SECONDS)


def test_live_updates_recover_after_redis_restarts(deployment, redis, socket_url):
    shopper, events = sign_in_shopper(deployment), []
    client = socketio.Client(reconnection=False, request_timeout=30)
    client.on("changed", events.append)
    client.connect(
        socket_url, auth={"token": shopper.client.token}, transports=["websocket"], wait_timeout=30
    )
    with redis.keep_stopped():
        time.sleep(1)

    def edit_and_check_events():
        shopper.apply_operations([{"type": "renameList", "name": "Feira"}])
        return events

    wait_until(edit_and_check_events, RECOVERY_TIMEOUT_SECONDS)
    client.disconnect()

    assert events[0]["revision"] > 0


def test_portal_timeout_ends_a_reply_that_arrives_byte_by_byte(deployment):
    shopper = sign_in_shopper(deployment)
    start_time = time.monotonic()

    with pytest.raises(RuntimeError, match="portal_unavailable"):
        measure_import_ms(shopper, create_sample_qr_code("slow"))

    # The timeout is 2 s, and the page takes 20 s.
    assert time.monotonic() - start_time < 6


def test_log_is_json_without_personal_data(deployment, log_path):
    shopper = sign_in_shopper(deployment)
    measure_import_ms(shopper, create_sample_qr_code("valid"))

    log_text = log_path.read_text()
    private_values = [
        "@example.com",
        shopper.user_id,
        shopper.client.token,
        "consultanfce",
        "ARROZ",
    ]
    assert all("level" in json.loads(line) for line in log_text.splitlines())
    assert [value for value in private_values if value in log_text] == []

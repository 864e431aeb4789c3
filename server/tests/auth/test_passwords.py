import threading

from fieldhouse.auth.passwords import hash_password, verify_password


async def test_characters_after_byte_72_are_significant():
    password_hash = await hash_password("p" * 72 + "a")

    assert not await verify_password("p" * 72 + "b", password_hash)


async def test_composed_and_decomposed_accents_match():
    password_hash = await hash_password("contrase\u00f1a")

    assert await verify_password("contrasen\u0303a", password_hash)


async def test_hashing_runs_off_the_event_loop(password_context, monkeypatch):
    threads = []
    monkeypatch.setattr(
        password_context, "verify", lambda *_: threads.append(threading.current_thread())
    )

    await verify_password("password", None)

    assert threads[0] is not threading.current_thread()


async def test_sign_in_holds_no_connection_while_hashing(app, oauth, password_context, monkeypatch):
    pool = app.state.engine.pool
    connection_counts = []
    monkeypatch.setattr(
        password_context, "verify", lambda *_: connection_counts.append(pool.checkedout())
    )

    await oauth.submit_credentials()

    assert connection_counts == [0]

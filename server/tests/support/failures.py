from sqlalchemy import text


def fail_first_call(monkeypatch, module, function_name):
    """Make the first call of `function_name` run to its end and then abort its transaction."""
    function = getattr(module, function_name)

    async def call_and_fail(session, *arguments, **options):
        monkeypatch.setattr(module, function_name, function)
        await function(session, *arguments, **options)
        await session.execute(text("SELECT 1 / 0"))

    monkeypatch.setattr(module, function_name, call_and_fail)

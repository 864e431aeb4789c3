import pytest


@pytest.fixture(autouse=True)
def data_directory(monkeypatch, tmp_path):
    """Keep the sample data's charges out of the development gateway's ledger."""
    monkeypatch.setattr("dev.fake_payment_gateway.DATA_DIRECTORY", tmp_path)

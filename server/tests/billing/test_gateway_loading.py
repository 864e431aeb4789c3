import pytest

from dev.fake_payment_gateway import FakePaymentGateway
from fieldhouse.billing.gateway_loading import load_payment_gateway


def test_unset_import_path_gives_no_gateway():
    assert load_payment_gateway(None) is None


def test_factory_at_import_path_is_called():
    gateway = load_payment_gateway("dev.fake_payment_gateway:create_development_gateway")

    assert isinstance(gateway, FakePaymentGateway)


@pytest.mark.parametrize(
    "import_path",
    ["missing_module:Gateway", "decimal:Missing", "decimal:Decimal", "decimal", "a b"],
)
def test_invalid_import_path_exits_with_setting_name(import_path):
    with pytest.raises(SystemExit, match="PAYMENT_GATEWAY"):
        load_payment_gateway(import_path)


def test_adapter_without_protocol_version_exits_with_upgrade_hint(monkeypatch):
    monkeypatch.delattr(FakePaymentGateway, "protocol_version")

    with pytest.raises(SystemExit, match=r"protocol_version 1, expected 2\. CHANGELOG\.md"):
        load_payment_gateway("dev.fake_payment_gateway:create_development_gateway")


def test_adapter_without_find_refund_exits(monkeypatch):
    monkeypatch.delattr(FakePaymentGateway, "find_refund")

    with pytest.raises(SystemExit, match="does not create a PaymentGateway"):
        load_payment_gateway("dev.fake_payment_gateway:create_development_gateway")

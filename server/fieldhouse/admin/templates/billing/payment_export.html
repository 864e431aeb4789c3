{% extends "layout.html" %}
{% import "fields.html" as fields %}

{% block title %}Export payments{% endblock %}
{% block back_link %}{{ ui.back_link("Payments", build_view_url("payments")) }}{% endblock %}

{% block content %}
<form class="form" novalidate>
  <p class="prose">The file lists payments, completed refunds and reversals, by invoice. Refunds and reversals are negative, so the amounts add up to what the branch took.</p>
  <div class="fields">{% for field in form %}{{ fields.render(field) }}{% endfor %}</div>
  <div class="buttons">
    <button class="button primary" name="format" value="xlsx">Export for Excel</button>
    <button class="button secondary" name="format" value="csv">Export CSV</button>
    {{ ui.button_link("Go back", build_view_url("payments")) }}
  </div>
</form>
{% endblock %}

{% extends "layout.html" %}

{% block head %}
<link rel="stylesheet" href="/static/admin/check-in.css">
<script type="module" src="/static/admin/check-in.js"></script>
{% endblock %}

{% block title %}Check-in{% endblock %}
{% block subtitle %}
{% set visit_count = counts_by_hour.values() | sum %}
<span id="visit-count" data-refreshed>{{ branch }} · {{ visit_count }} {{ "visit" if visit_count == 1 else "visits" }} today</span>
{% endblock %}
{% block actions %}
{% if context.branches | length > 1 %}
<nav class="chips" aria-label="Branch">
  {% for option in context.branches %}
  <a href="{{ build_check_in_url(option.id) }}" {% if option.id == branch.id %}aria-current="true"{% endif %}>{{ option }}</a>
  {% endfor %}
</nav>
{% endif %}
{{ ui.button_link("Sell a day pass", build_check_in_url(branch.id, "/day-pass")) }}
{% endblock %}

{% block content %}
<form class="scan-form" method="post" action="{{ build_check_in_url(branch.id) }}" data-check-in>
  {{ ui.csrf_input(request) }}
  {{ ui.icon("barcode-scan") }}
  {% set scan_label = "Scan a card, or type a name or phone number" %}
  <input id="scan" name="search" type="text" value="" aria-label="{{ scan_label }}" placeholder="{{ scan_label }}" autocomplete="off" spellcheck="false" enterkeyhint="search" autofocus>
</form>
<p id="scan-failure" class="notice danger" role="alert" hidden>Not checked in: the server didn't answer. Scan the card again, or reload this page.</p>
<div class="check-in">
  <div id="result" class="check-in-result" aria-live="polite" data-refreshed>
    {% if scan_error is defined %}
      {{ ui.notice(scan_error, "danger") }}
    {% elif check_in is defined %}
      {% include "check_in/result.html" %}
    {% elif matches is not defined %}
      {{ ui.empty_state("Scan a member card. If they don't have it, type a name or phone number and press Enter.", "Ready to scan") }}
    {% elif matches %}
      {% with heading = "Matches for “" ~ search ~ "”", rows = matches %}{% include "check_in/people.html" %}{% endwith %}
      {% if is_truncated %}<p class="empty-text">These are the first {{ matches | length }}. Type more of the name to narrow them down.</p>{% endif %}
    {% else %}
      <div class="result-card denied">
        <span class="portrait" aria-hidden="true">?</span>
        <div>
          <p class="result-status">{{ ui.icon("close-circle") }}Not admitted</p>
          <h2>No member found</h2>
          <p>Nothing matches “{{ search }}”. Try their name or phone number, or sell a day pass.</p>
        </div>
      </div>
    {% endif %}
  </div>
  <div id="activity" class="stack" data-refreshed>{% include "check_in/activity.html" %}</div>
</div>
{% endblock %}

{% extends "card_layout.html" %}

{% block title %}Back office sign-in{% endblock %}

{% block content %}
<form class="form" method="post">
  {{ ui.csrf_input(request) }}
  {% if error is defined %}
    {{ ui.notice(error.message, "danger") }}
  {% elif request.session.get("has_rejected_form") %}
    {{ ui.notice("You had been signed out, so your last form wasn't saved. Sign in and enter it again.", "warning") }}
  {% endif %}
  <div class="field">
    <label for="email">Email</label>
    <input id="email" name="email" type="email" value="{{ email | default('') }}" autocomplete="username" required autofocus>
  </div>
  <div class="field">
    <label for="password">Password</label>
    <input id="password" name="password" type="password" autocomplete="current-password" required>
  </div>
  <button class="button primary">Sign in</button>
  <p class="hint">Forgot it? An administrator of all branches can set a new one for you.</p>
</form>
{% endblock %}

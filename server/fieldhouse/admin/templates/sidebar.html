<header class="sidebar">
  <a class="brand" href="/admin/"><img src="/static/logo.svg" alt="" width="26" height="26">Fieldhouse</a>
  <button class="menu-button" type="button" popovertarget="menu">{{ ui.icon("menu") }}Menu</button>
  <div id="menu" popover>
    <nav aria-label="Main">
      {% for group in navigation.groups %}
      <a href="{{ navigation.list_tabs(group)[0].url }}" {% if group is sameas navigation.current_view.group %}aria-current="location"{% endif %}>{{ ui.icon(group.icon) }}{{ group.label }}</a>
      {% endfor %}
    </nav>
    <form class="account" method="post" action="/admin/account/sign-out">
      {{ ui.csrf_input(request) }}
      <strong>{{ context.account.name }}</strong>
      <a href="/admin/account/password">Change password</a>
      <button>Sign out</button>
    </form>
  </div>
</header>

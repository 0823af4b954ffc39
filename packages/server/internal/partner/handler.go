package partner

type Handler struct{ Service *Service }

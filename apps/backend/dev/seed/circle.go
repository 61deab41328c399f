package seed

import "context"

func (s *Seeder) seedCircle(context.Context) error { return nil }

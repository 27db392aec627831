import { Controller, Get, Post } from '@nestjs/common';
import type { Onboarding } from '@toeboard/contracts';
import { Access } from '../access/access.decorators';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { CurrentChange, CurrentGrant, Returns, ReturnsNoContent } from '../http/route.decorators';
import { OnboardingDto } from './dto/onboarding.dto';
import { finishOnboarding } from './finish-onboarding';
import { OnboardingService } from './onboarding.service';

@Controller('onboarding')
@Access('admin')
export class OnboardingController {
  constructor(private readonly onboardingService: OnboardingService) {}

  @Get()
  @Returns(OnboardingDto)
  getOnboarding(@CurrentGrant() grant: Grant): Promise<Onboarding> {
    return this.onboardingService.getOnboarding(grant);
  }

  @Post('dismiss')
  @ReturnsNoContent()
  dismissOnboarding(@CurrentChange() change: UserChange): Promise<void> {
    return finishOnboarding(change, change.grant.orgId);
  }
}
